/** A phone has the app's code installed. */
export function keepShellOffline(): void {}
