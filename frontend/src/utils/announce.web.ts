const ENTRY_LIFETIME_MS = 10_000;

// react-native-web's announceForAccessibility does nothing, so the web uses a live region.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('role', 'log');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(liveRegion);

export function announceToScreenReader(message: string): void {
  const entry = Object.assign(document.createElement('p'), { textContent: message });
  liveRegion.append(entry);
  setTimeout(() => entry.remove(), ENTRY_LIFETIME_MS);
}
