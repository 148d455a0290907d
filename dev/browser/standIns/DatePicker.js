export function DatePicker({ label, value, maximumDate, isDark, onChange }) {
  // Like the native calendars, this reports only complete dates within its limits.
  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      type="date"
      required
      className="date-input"
      aria-label={label}
      defaultValue={value}
      min="1900-01-01"
      max={maximumDate ?? '2100-12-31'}
      onChange={handleChange}
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
