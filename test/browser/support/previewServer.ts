import { createViteConfig } from '../../../dev/browser/viteConfig';

/** Serves a production build of the browser entry. */
export async function startPreviewServer() {
  const { build, preview } = await import('vite');
  const config = createViteConfig('production');
  if (!process.env.REUSE_PREVIEW_BUILD) {
    await build(config);
  }
  return preview(config);
}
