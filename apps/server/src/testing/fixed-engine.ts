export const SOUND = {
  itemCount: 40,
  sizedCount: 36,
  sizeP10Mm: 70,
  sizeHistogram: [{ mm: 70, pct: 100 }],
  colourScore: 82,
  colourStage: null,
  defects: [{ type: 'bruise', pct: 1.2 }],
  defectMarginPct: 0.3,
  commodityMismatch: false,
};

/** For tests only: the same report for any photos, unless a test says what the next assay does. */
export class FixedEngine {
  requests = [];
  #scripted = [];

  async assay(request) {
    this.requests.push(request);
    const scripted = await this.#scripted.shift()?.();
    if (scripted?.problems) return { usable: false, problems: scripted.problems };
    request.onProgress?.(request.photos.length);
    return {
      usable: true,
      measurements: { ...SOUND, ...scripted },
      markedPhotos: request.photos.map(({ bytes }) => bytes),
    };
  }

  /** `result` gives measurements to change, or `{ problems }`. It may wait, or throw. */
  next(result) {
    this.#scripted.push(result);
  }

  async close() {}
}
