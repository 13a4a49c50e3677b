// react-native-web's announceForAccessibility does nothing, so the web uses a live region.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(liveRegion);

export function announceToScreenReader(message: string): void {
  liveRegion.textContent = message;
}
