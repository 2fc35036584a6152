import open from 'open';

/** Prints the address too, for a computer with no default browser and for reopening a closed window. */
export async function openWindow(windowUrl: string): Promise<void> {
  console.log(`Moonmark is running at ${windowUrl}\nPress Control-C to quit.`);
  await open(windowUrl).catch(() => console.log('Open that address in a browser.'));
}
