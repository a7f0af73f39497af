// A browser has no background tasks: tracker.web.ts reports positions while the page is open.
export {};
