export const callTransport = undefined;
