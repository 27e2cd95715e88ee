import WebPageScreen from './WebPageScreen';

export const browserRoutes = { pages: {}, modals: { WebPage: WebPageScreen } };
