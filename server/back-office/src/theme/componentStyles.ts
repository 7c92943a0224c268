import type { RaThemeOptions } from 'react-admin';
import { colors, radii, shadows, tones } from './tokens';

const labelStyle = { fontSize: 13, lineHeight: '18px', fontWeight: 500, marginBottom: 6 };

const inputStyles: RaThemeOptions['components'] = {
  MuiTextField: { defaultProps: { variant: 'outlined', margin: 'dense', fullWidth: true } },
  MuiFormControl: { defaultProps: { variant: 'outlined', margin: 'dense', fullWidth: true } },
  MuiAutocomplete: {
    defaultProps: { fullWidth: true },
    styleOverrides: { inputRoot: { paddingBlock: 4 } },
  },
  MuiFormLabel: { styleOverrides: { root: labelStyle } },
  // Labels sit above their input, as in the app.
  MuiInputLabel: {
    defaultProps: { shrink: true },
    styleOverrides: {
      root: { ...labelStyle, position: 'static', transform: 'none', maxWidth: '100%' },
    },
  },
  MuiOutlinedInput: {
    styleOverrides: {
      root: { minHeight: 48, backgroundColor: colors.card },
      input: {
        '&:not(textarea)': { paddingBlock: 12 },
        '&::placeholder': { color: colors.tertiary, opacity: 1 },
      },
      notchedOutline: {
        top: 0,
        borderWidth: 1.5,
        borderColor: colors.borderStrong,
        legend: { display: 'none' },
      },
    },
  },
  MuiSelect: { defaultProps: { displayEmpty: true } },
  MuiFormHelperText: { styleOverrides: { root: { marginInline: 2 } } },
  RaArrayInput: {
    styleOverrides: {
      root: { '& .RaArrayInput-label': { left: 0, fontSize: 15, fontWeight: 600 } },
    },
  },
  // A tablet has no hover, so a row's buttons are always visible.
  RaSimpleFormIterator: {
    styleOverrides: {
      root: {
        '& .RaSimpleFormIterator-line': { border: 0, marginBottom: 0 },
        '& .RaSimpleFormIterator-action': { visibility: 'visible', marginTop: 32 },
        '& .RaSimpleFormIterator-action button': { width: 44, height: 44 },
      },
    },
  },
  RaCheckboxGroupInput: {
    styleOverrides: { root: { '& .RaCheckboxGroupInput-label': { transform: 'none' } } },
  },
};

const pageStyles: RaThemeOptions['components'] = {
  RaList: {
    styleOverrides: {
      root: { '& .RaList-main': { minWidth: 0 }, '& .RaList-content': { overflow: 'hidden' } },
    },
  },
  RaListToolbar: {
    styleOverrides: {
      root: { marginBottom: 12, gap: 8, backgroundColor: 'transparent !important' },
    },
  },
  RaTopToolbar: {
    styleOverrides: {
      root: {
        gap: 8,
        minHeight: '0 !important',
        padding: '0 0 4px',
        backgroundColor: 'transparent !important',
      },
    },
  },
  RaFilterForm: { styleOverrides: { root: { minHeight: '0 !important', paddingBottom: 0 } } },
  RaCreate: { styleOverrides: { root: { '& .RaCreate-noActions': { marginTop: 0 } } } },
  RaEdit: { styleOverrides: { root: { '& .RaEdit-noActions': { marginTop: 0 } } } },
  RaShow: { styleOverrides: { root: { '& .RaShow-noActions': { marginTop: 0 } } } },
  RaToolbar: {
    styleOverrides: {
      root: {
        minHeight: '76px !important',
        backgroundColor: colors.card,
        borderTop: `1px solid ${colors.divider}`,
      },
    },
  },
  RaConfirm: { styleOverrides: { root: { '& .MuiButton-startIcon': { display: 'none' } } } },
  RaButton: { defaultProps: { size: 'medium' } },
  RaNotification: {
    styleOverrides: {
      root: { '& .RaNotification-success': { backgroundColor: colors.primary } },
    },
    defaultProps: { anchorOrigin: { vertical: 'top', horizontal: 'center' } },
  },
};

export const componentStyles: RaThemeOptions['components'] = {
  ...inputStyles,
  ...pageStyles,
  MuiCssBaseline: { styleOverrides: { body: { fontVariantNumeric: 'tabular-nums' } } },
  MuiButton: {
    defaultProps: { disableElevation: true },
    styleOverrides: {
      root: {
        minHeight: 44,
        paddingInline: 16,
        borderRadius: radii.button,
        fontSize: 15,
        whiteSpace: 'nowrap',
      },
      sizeLarge: { minHeight: 52, fontSize: 17 },
    },
  },
  MuiCard: {
    styleOverrides: {
      root: {
        borderRadius: radii.card,
        border: `1px solid ${colors.divider}`,
        ...shadows.card,
      },
    },
  },
  MuiCardContent: { styleOverrides: { root: { padding: '16px 24px' } } },
  MuiToggleButton: {
    styleOverrides: { root: { borderColor: colors.borderStrong, color: colors.secondary } },
  },
  MuiChip: { styleOverrides: { root: { fontWeight: 600 }, sizeSmall: { paddingInline: 2 } } },
  MuiDialog: { styleOverrides: { paper: { borderRadius: radii.sheet, padding: 8 } } },
  MuiAlert: {
    styleOverrides: {
      root: {
        fontSize: 15,
        variants: [
          {
            props: { severity: 'warning' },
            style: { color: tones.warning.text, backgroundColor: tones.warning.tint },
          },
        ],
      },
    },
  },
  MuiSnackbarContent: {
    styleOverrides: {
      root: {
        borderRadius: radii.button,
        fontSize: 15,
        fontWeight: 500,
        backgroundColor: colors.primary,
      },
    },
  },
  MuiTableCell: {
    styleOverrides: {
      root: { padding: '12px 16px', borderColor: colors.divider, fontSize: 15 },
      head: {
        fontSize: 11,
        fontWeight: 700,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
        color: colors.tertiary,
      },
    },
  },
};
