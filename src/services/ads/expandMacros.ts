/** Fills in the VAST macros of `url` that the player knows. */
export function expandMacros(url: string, errorCode?: number): string {
  const values: Record<string, string> = {
    CACHEBUSTING: String(10_000_000 + Math.floor(Math.random() * 90_000_000)),
    TIMESTAMP: new Date().toISOString(),
    ERRORCODE: String(errorCode ?? -1),
  };
  return url.replace(/(?:\[|%5B)([A-Z]+)(?:\]|%5D)/g, (macro, name: string) => {
    const value = values[name];
    return value === undefined ? macro : encodeURIComponent(value);
  });
}
