export const LastCapture = () => null;
