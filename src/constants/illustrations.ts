export const ILLUSTRATIONS = {
  bell: require('../../assets/illustrations/bell.webp'),
  bellhopBell: require('../../assets/illustrations/bellhop-bell.webp'),
  calendar: require('../../assets/illustrations/calendar.webp'),
  camera: require('../../assets/illustrations/camera.webp'),
  car: require('../../assets/illustrations/car.webp'),
  checkeredFlag: require('../../assets/illustrations/checkered-flag.webp'),
  clapperBoard: require('../../assets/illustrations/clapper-board.webp'),
  classicalBuilding: require('../../assets/illustrations/classical-building.webp'),
  compass: require('../../assets/illustrations/compass.webp'),
  droplets: require('../../assets/illustrations/droplets.webp'),
  envelope: require('../../assets/illustrations/envelope.webp'),
  horseRacing: require('../../assets/illustrations/horse-racing.webp'),
  hotDog: require('../../assets/illustrations/hot-dog.webp'),
  hourglass: require('../../assets/illustrations/hourglass.webp'),
  inbox: require('../../assets/illustrations/inbox.webp'),
  key: require('../../assets/illustrations/key.webp'),
  magnifyingGlass: require('../../assets/illustrations/magnifying-glass.webp'),
  map: require('../../assets/illustrations/map.webp'),
  newspaper: require('../../assets/illustrations/newspaper.webp'),
  parking: require('../../assets/illustrations/parking.webp'),
  receipt: require('../../assets/illustrations/receipt.webp'),
  roundPushpin: require('../../assets/illustrations/round-pushpin.webp'),
  satelliteAntenna: require('../../assets/illustrations/satellite-antenna.webp'),
  shoppingBags: require('../../assets/illustrations/shopping-bags.webp'),
  speechBalloon: require('../../assets/illustrations/speech-balloon.webp'),
  sponge: require('../../assets/illustrations/sponge.webp'),
  ticket: require('../../assets/illustrations/ticket.webp'),
  trophy: require('../../assets/illustrations/trophy.webp'),
  warning: require('../../assets/illustrations/warning.webp'),
  wheelchair: require('../../assets/illustrations/wheelchair.webp'),
} satisfies Record<string, number>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export const POSTER_IMAGE: number = require('../../assets/images/poster-sunset.webp');
export const RACEHORSE_SILHOUETTE: number = require('../../assets/images/racehorse-silhouette.png');
