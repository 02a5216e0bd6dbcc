import type { MethodName, MethodParams, MethodResult, PageReply, PageRequest } from '../protocol';
import { listMissingAssetIds, storeAssets } from './assets';
import { exportScene } from './exportScene';
import { getFittedPages } from './fittedPages';
import { freezePages } from './freezePages';
import { renderJpeg } from './renderJpeg';
import { renderThumbnail } from './renderThumbnail';
import { clearPages, showPages, zoomBy } from './viewer';

const METHODS: { [Name in MethodName]: (params: MethodParams<Name>) => Promise<MethodResult<Name>> } = {
  async showPages({ input }) {
    const { pages, fit } = await getFittedPages(input);
    showPages(pages, input.content);
    return fit;
  },
  async clearPages() {
    clearPages();
    return null;
  },
  async zoomBy({ factor }) {
    zoomBy(factor);
    return null;
  },
  fitPages: async ({ input }) => (await getFittedPages(input)).fit,
  renderThumbnail: ({ input, widthPx }) => renderThumbnail(input, widthPx),
  renderJpegs: async ({ input }) => (await getFittedPages(input)).pages.map((page) => renderJpeg(page)),
  freezePages: async ({ input }) => freezePages(await getFittedPages(input)),
  readScene: async ({ input }) => exportScene((await getFittedPages(input)).pages),
};

function callMethod<Name extends MethodName>({
  method,
  params,
}: PageRequest<Name>): Promise<MethodResult<Name>> {
  return METHODS[method](params);
}

/** The app sends one request at a time. */
export async function handleRequest(request: PageRequest): Promise<PageReply> {
  const { requestId, params, assets } = request;
  try {
    await storeAssets(assets);
    const assetIds = 'input' in params ? listMissingAssetIds(params.input) : [];
    if (assetIds.length > 0) return { kind: 'missing-assets', requestId, assetIds };
    return { kind: 'result', requestId, result: await callMethod(request) };
  } catch (error) {
    return { kind: 'error', requestId, message: String(error) };
  }
}
