import { type ComponentType, lazy, type ReactNode, Suspense } from 'react';
import { Skeleton } from './States.tsx';

/** On the web, the component's code is downloaded only when it is first shown. */
export function lazyComponent<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  const Loaded = lazy(async () => ({ default: await load() })) as ComponentType<Props>;
  return function Lazy(props: Props): ReactNode {
    return (
      <Suspense fallback={<Skeleton height={180} />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
