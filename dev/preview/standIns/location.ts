// The geolocation library runs in a browser as it is.
export { location } from '../../../app/src/device/location';
