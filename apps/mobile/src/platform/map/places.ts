export { bundledGeocoder } from '@field-repair/core/places/geocoder';
export { placesNear } from '@field-repair/core/places/nearby';
