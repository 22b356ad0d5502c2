export { byOrder, ordersAfter, placeAt } from './order';
