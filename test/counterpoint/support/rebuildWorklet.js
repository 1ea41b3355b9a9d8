import vm from 'node:vm';

function copyToContext(value, context) {
  if (Array.isArray(value)) {
    return value.map(item => copyToContext(item, context));
  }
  if (value === undefined) {
    throw new Error('A worklet captures a variable before its definition.');
  }
  if (typeof value !== 'function') {
    return JSON.parse(JSON.stringify(value));
  }
  if (!value.__workletHash) {
    throw new Error(
      `A worklet captures ${value.name}, which is not a worklet.`,
    );
  }
  // The worker runtime has no block scoping.
  const code = value.__initData.code.replace(/\b(const|let)\b/g, 'var');
  const closure = copyToContext(value.__closure ?? [], context);
  return vm.runInContext(code, context).bind({ __closure: closure });
}

/** Rebuilds a worklet from its code string and closure in an empty context, as a device does. */
export function rebuildWorklet(worklet) {
  return copyToContext(worklet, vm.createContext({}));
}
