@font-face {
  font-family: 'Google Sans';
  font-weight: 400;
  font-display: swap;
  src: url('../../../../assets/fonts/GoogleSans-Regular.ttf');
}

@font-face {
  font-family: 'Google Sans';
  font-weight: 500;
  font-display: swap;
  src: url('../../../../assets/fonts/GoogleSans-Medium.ttf');
}

@font-face {
  font-family: 'Google Sans';
  font-weight: 600;
  font-display: swap;
  src: url('../../../../assets/fonts/GoogleSans-SemiBold.ttf');
}

@font-face {
  font-family: 'Google Sans';
  font-weight: 700;
  font-display: swap;
  src: url('../../../../assets/fonts/GoogleSans-Bold.ttf');
}
