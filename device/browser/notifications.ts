import {memoryNotifications} from '../local/memoryNotifications';

// A page cannot wake itself, so the preview works alerts out and never shows them.
export const browserNotifications = memoryNotifications();
