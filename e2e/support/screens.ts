/** A path for every screen that the sample catalog fills. Those of an order need its id, so they are not here. */
export function screenPaths(catalog): Record<string, string> {
  const first = (list: string) => catalog[list][0].id;
  return {
    Home: '/',
    Doors: '/doors',
    'Premium line': '/premium',
    'Door detail': '/doors/verona-2',
    Configurator: '/doors/verona-2/configure?size=800x2000&custom=1',
    'Try-on': '/doors/verona-2/try-on',
    Saved: '/saved',
    Basket: '/basket',
    'Order form': '/checkout',
    'My orders': '/my-orders',
    'Door systems': '/systems',
    'System detail': `/systems/${first('doorSystems')}`,
    'Compare systems': '/compare-systems',
    Feedback: '/contact',
    Categories: '/products',
    'Product list': `/products/category/${first('categories')}`,
    'Product detail': `/products/${first('products')}`,
    Stores: '/stores',
    News: '/news',
    'News detail': `/news/${first('news')}`,
    'Not found': '/no/such/page',
  };
}
