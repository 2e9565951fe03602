import { onTestFinished } from 'vitest';

/** Changes settings of a running server until the current test ends. */
export function overrideConfig({ config }, overrides) {
  const original = { ...config };
  Object.assign(config, overrides);
  onTestFinished(() => void Object.assign(config, original));
}
