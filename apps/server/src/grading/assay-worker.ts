import { type AssayOutcome, type AssayRequest, assayPhotos } from '@horti/assay';

export type WorkerMessage = { photosDone: number } | { outcome: AssayOutcome };

// A failure is left unhandled on purpose: it ends this process, and the retry gets a clean one.
process.on('message', async (request: AssayRequest) => {
  const outcome = await assayPhotos({ ...request, onProgress: (photosDone) => tell({ photosDone }) });
  tell({ outcome });
});
process.on('disconnect', () => process.exit());

function tell(message: WorkerMessage): void {
  process.send?.(message);
}
