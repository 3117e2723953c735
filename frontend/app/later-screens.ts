import { BasketRoute } from './screens/basket';
import { CategoriesRoute } from './screens/categories';
import { CheckoutRoute } from './screens/checkout';
import { ConfiguratorRoute } from './screens/configurator';
import { DoorDetailRoute } from './screens/door-detail';
import { DoorsRoute } from './screens/doors';
import { FeedbackRoute } from './screens/feedback';
import { MyOrdersRoute } from './screens/my-orders';
import { NewsDetailRoute } from './screens/news-detail';
import { NewsListRoute } from './screens/news-list';
import { NotFoundRoute } from './screens/not-found';
import { OrderDetailRoute } from './screens/order-detail';
import { OrderPlacedRoute } from './screens/order-placed';
import { PremiumRoute } from './screens/premium';
import { ProductDetailRoute } from './screens/product-detail';
import { ProductListRoute } from './screens/product-list';
import { SavedRoute } from './screens/saved';
import { StoresRoute } from './screens/stores';
import { SystemCompareRoute } from './screens/system-compare';
import { SystemDetailRoute } from './screens/system-detail';
import { SystemsRoute } from './screens/systems';
import { TryOnRoute } from './screens/try-on';

/** Every screen but Home. Each is behind a function, so that its code first runs when it is opened. */
export const LATER_SCREENS = {
  Doors: () => DoorsRoute,
  Saved: () => SavedRoute,
  Basket: () => BasketRoute,
  MyOrders: () => MyOrdersRoute,
  Premium: () => PremiumRoute,
  DoorDetail: () => DoorDetailRoute,
  Configurator: () => ConfiguratorRoute,
  TryOn: () => TryOnRoute,
  Checkout: () => CheckoutRoute,
  OrderPlaced: () => OrderPlacedRoute,
  OrderDetail: () => OrderDetailRoute,
  Systems: () => SystemsRoute,
  SystemDetail: () => SystemDetailRoute,
  SystemCompare: () => SystemCompareRoute,
  Feedback: () => FeedbackRoute,
  Categories: () => CategoriesRoute,
  ProductList: () => ProductListRoute,
  ProductDetail: () => ProductDetailRoute,
  Stores: () => StoresRoute,
  NewsList: () => NewsListRoute,
  NewsDetail: () => NewsDetailRoute,
  NotFound: () => NotFoundRoute,
};

export type LaterRoute = keyof typeof LATER_SCREENS;
