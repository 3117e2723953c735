export { releaseBasket } from '@doors/domain';
