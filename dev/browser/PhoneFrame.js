/** Loads the preview again in an iframe, where the window has a phone's dimensions. */
export function PhoneFrame() {
  return (
    <main className="desk">
      <iframe className="phone" title="Duri" src="/" allow="geolocation; clipboard-write" />
    </main>
  );
}
