package apierror

// FieldReasons collects the reason code of each rejected field, so that a form shows all at once.
type FieldReasons map[string]string

// Require rejects field for reason unless isValid. A field keeps its first reason.
func (f FieldReasons) Require(isValid bool, field, reason string) {
	if _, isRejected := f[field]; !isValid && !isRejected {
		f[field] = reason
	}
}

// ToError returns nil when no field is rejected.
func (f FieldReasons) ToError() error {
	if len(f) == 0 {
		return nil
	}
	return InvalidFields(f)
}
