export const companionAddress = `127.0.0.1:${Number(location.port) + 1}`;
