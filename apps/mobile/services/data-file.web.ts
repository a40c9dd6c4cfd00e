export function offerJsonFile(name: string, json: string): Promise<() => void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve(() => URL.revokeObjectURL(href));
}
