// Metro puts this in front of Expo's entry for a DOM component, which is how Android shows the map.
// Expo reads its injected props once, as its code loads. Android may inject them later, and the map then stays blank (expo/expo#47634).
const CHECK_EVERY_MS = 20;

export function registerDOMComponent(component) {
  if (globalThis.$$EXPO_INITIAL_PROPS) require('expo/dom/internal').registerDOMComponent(component);
  else setTimeout(() => registerDOMComponent(component), CHECK_EVERY_MS);
}
