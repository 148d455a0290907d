// navigator.onLine is false on a host with only a loopback interface, so only the events count.
let isOnline = true;
const listeners = new Set();

for (const eventName of ['online', 'offline']) {
  window.addEventListener(eventName, () => {
    isOnline = eventName === 'online';
    listeners.forEach((onChange) => onChange(isOnline));
  });
}

export const connectivity = {
  subscribe(onChange) {
    listeners.add(onChange);
    onChange(isOnline);
    return () => listeners.delete(onChange);
  },
};
