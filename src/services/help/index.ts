export { createBookings, type BookingFields } from './bookings';
export * from './calendar';
export { watchDeeds } from './deeds';
export * from './tutorials';
export * from './videos';
