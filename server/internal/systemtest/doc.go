// Package systemtest holds the tests that span every feature: they walk the whole contract or the
// whole schema, so a new operation or table is covered without a new test.
package systemtest
