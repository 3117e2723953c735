import type { DoorParams, FeedbackTopic } from '@doors/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = Record<'Home' | 'Doors' | 'Saved' | 'Basket' | 'MyOrders', undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Premium: undefined;
  /** `color` is the one that the catalog was filtered by. */
  DoorDetail: { modelId: string; color?: string };
  Configurator: DoorParams & {
    /** The saved design or the basket line that is being edited. */
    designId?: string;
    lineId?: string;
    /** A further door, started from the basket and returning there. */
    another?: '1';
    /** The row that it opens at. */
    focus?: 'opening' | 'direction';
  };
  TryOn: DoorParams;
  Checkout: undefined;
  OrderPlaced: { orderId: string };
  OrderDetail: { orderId: string };
  Systems: undefined;
  SystemDetail: { systemId: string };
  SystemCompare: undefined;
  /** A project's topic attaches the shopper's opening and door. `orderNumber` asks about that order. */
  Feedback: { topic?: FeedbackTopic; systemId?: string; orderNumber?: string } | undefined;
  Categories: undefined;
  ProductList: { categoryId: string };
  ProductDetail: { productId: string; lineId?: string };
  Stores: undefined;
  NewsList: undefined;
  NewsDetail: { newsId: string };
  NotFound: undefined;
};

export type PushedRoute = Exclude<keyof StackRoutes, 'Tabs'>;

/** The web build's paths, which are the phone's deep links too. */
export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Home: '',
  Doors: 'doors',
  Saved: 'saved',
  Basket: 'basket',
  MyOrders: 'my-orders',
};

export const STACK_PATHS: Record<PushedRoute, string> = {
  Premium: 'premium',
  DoorDetail: 'doors/:modelId',
  Configurator: 'doors/:modelId/configure',
  TryOn: 'doors/:modelId/try-on',
  Checkout: 'checkout',
  OrderPlaced: 'order-placed/:orderId',
  OrderDetail: 'my-orders/:orderId',
  Systems: 'systems',
  SystemDetail: 'systems/:systemId',
  SystemCompare: 'compare-systems',
  Feedback: 'contact',
  Categories: 'products',
  ProductList: 'products/category/:categoryId',
  ProductDetail: 'products/:productId',
  Stores: 'stores',
  NewsList: 'news',
  NewsDetail: 'news/:newsId',
  NotFound: '*',
};
