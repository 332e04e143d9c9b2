/** Has the browser ask before its tab is closed or reloaded. A phone's app has no such moment. */
export function useUnloadQuestion(_shouldAsk: boolean): void {}
