import { test as baseTest, expect } from '@playwright/test';

import { PreviewPage } from './PreviewPage';

/** Every test also fails on an uncaught error, or on a request beyond the preview's origin. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const externalUrls: string[] = [];
    const uncaughtErrors: string[] = [];
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) externalUrls.push(request.url());
    });
    page.on('websocket', (socket) => externalUrls.push(socket.url()));
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));

    await runTest(new PreviewPage(page));

    expect(externalUrls).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },
});
