import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import type { InferenceSession } from 'onnxruntime-node';
import type { Picture } from './picture.ts';

export interface Values<Data = Float32Array> {
  data: Data;
  dims: readonly number[];
}

export type Network<Output extends string> = (
  inputs: Record<string, Values<Float32Array | Uint8Array>>,
) => Promise<Record<Output, Values>>;

/** The four models that `training/` makes. */
export interface Networks {
  finder: Network<'maps'>;
  backbone: Network<'patches' | 'summary'>;
  skin: Network<'faults' | 'types'>;
  recogniser: Network<'photo_is_produce' | 'piece_is_produce' | 'familiarity' | 'commodities'>;
}

/** The server shares the machine, and these models are too small to gain from more. */
const MOST_THREADS = 2;

let shipped: Networks | undefined;

export function shippedNetworks(): Networks {
  const open = (name: string): Network<string> =>
    openNetwork(fileURLToPath(new URL(`../models/${name}.onnx`, import.meta.url)));
  shipped ??= {
    finder: open('finder'),
    backbone: open('backbone'),
    skin: open('skin'),
    recogniser: open('recogniser'),
  };
  return shipped;
}

/** The file is read on first use. This is the only place that loads ONNX Runtime. */
export function openNetwork<Output extends string>(path: string): Network<Output> {
  let session: Promise<InferenceSession> | undefined;
  return async (inputs) => {
    // Unless this is set before the library loads, it writes a device id to the home folder and reports to Microsoft.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    const runtime = await import('onnxruntime-node');
    session ??= runtime.InferenceSession.create(path, {
      intraOpNumThreads: Math.min(MOST_THREADS, availableParallelism()),
      // Each model has its own threads, and idle ones that spin would starve the model that is running.
      extra: { session: { force_spinning_stop: '1' } },
    });
    const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [
      name,
      new runtime.Tensor(data instanceof Float32Array ? 'float32' : 'uint8', data, dims),
    ]);
    const outputs: unknown = await (await session).run(Object.fromEntries(feeds));
    return outputs as Record<Output, Values>;
  };
}

export function asInput({ pixels, width, height }: Picture): Values<Uint8Array> {
  return { data: pixels, dims: [1, height, width, 3] };
}
