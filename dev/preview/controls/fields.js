export function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** @param {{label: string, options: string[], onChange: (option: string) => void}} props */
export function Select({ label, options, onChange, ...selectProps }) {
  return (
    <label>
      {label}
      <select onChange={event => onChange(event.target.value)} {...selectProps}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
