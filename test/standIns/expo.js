import { open } from 'node:fs/promises';
import { useEffect, useEffectEvent } from 'react';
import { phone } from './phone';
import { pathOf } from './uris';

async function fsync(uri) {
  const path = pathOf(uri);
  phone.beforeWrite('fsync', path);
  const file = await open(path);
  await file.sync().finally(() => file.close());
  phone.flushed(path);
}

export const requireNativeModule = (name) => ({ Fsync: { fsync } })[name];

export function useEventListener(emitter, name, listener) {
  const latest = useEffectEvent(listener);
  useEffect(() => emitter.addListener(name, (event) => latest(event)).remove, [emitter, name]);
}
