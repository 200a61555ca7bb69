package systemtest

import (
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// mutation is a changed value. A value that violates the schema must be refused; for one that
// does not, any answer below 500 is right.
type mutation struct {
	description    string
	value          any
	violatesSchema bool
}

// listMutations returns copies of example that each differ from it in one place.
func listMutations(schema *openapi3.Schema, example any) []mutation {
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return listObjectMutations(schema, example.(map[string]any))
	case schema.Type.Is(openapi3.TypeArray):
		return listArrayMutations(schema, example.([]any))
	default:
		return listScalarMutations(schema)
	}
}

func listObjectMutations(schema *openapi3.Schema, example map[string]any) []mutation {
	mutations := []mutation{{"as a string", "text", true}}
	for _, name := range slices.Sorted(maps.Keys(example)) {
		without := maps.Clone(example)
		delete(without, name)
		mutations = append(mutations, mutation{name + " absent", without, false})

		for _, nested := range append(listMutations(schema.Properties[name].Value, example[name]), mutation{"null", nil, false}) {
			changed := maps.Clone(example)
			changed[name] = nested.value
			mutations = append(mutations, mutation{name + " " + nested.description, changed, nested.violatesSchema})
		}
	}
	return mutations
}

func listArrayMutations(schema *openapi3.Schema, example []any) []mutation {
	mutations := []mutation{
		{"as a string", "text", true},
		{"empty", []any{}, schema.MinItems > 0},
		{"with a repeated item", append(slices.Clone(example), example[0]), schema.UniqueItems},
	}
	if schema.MaxItems != nil {
		mutations = append(mutations, mutation{"above maxItems", slices.Repeat(example[:1], int(min(*schema.MaxItems, math.MaxInt32))+1), true})
	}
	for _, nested := range append(listMutations(schema.Items.Value, example[0]), mutation{"null", nil, false}) {
		changed := slices.Clone(example)
		changed[0] = nested.value
		mutations = append(mutations, mutation{"[0] " + nested.description, changed, nested.violatesSchema})
	}
	return mutations
}

func listScalarMutations(schema *openapi3.Schema) []mutation {
	var mutations []mutation
	add := func(violatesSchema bool, values ...any) {
		for _, value := range values {
			mutations = append(mutations, mutation{fmt.Sprintf("= %.40q", fmt.Sprint(value)), value, violatesSchema})
		}
	}
	switch {
	case len(schema.Enum) > 0:
		add(false, schema.Enum...)
		add(true, "unlisted")
	case schema.Type.Is(openapi3.TypeBoolean):
		add(false, true, false)
		add(true, "maybe")
	case !schema.Type.Is(openapi3.TypeString):
		add(true, "many", "NaN")
		add(false, 0, -1, math.MaxInt32+1, math.MaxInt64, math.MinInt64, 1e300, 0.5)
		if schema.Min != nil {
			add(false, toJSONNumber(*schema.Min))
			add(true, toJSONNumber(*schema.Min-1))
		}
		if schema.Max != nil {
			add(false, toJSONNumber(*schema.Max))
			add(true, toJSONNumber(*schema.Max+1))
		}
	case schema.Format == "uuid":
		add(true, "not-a-uuid")
		add(false, "00000000-0000-0000-0000-000000000000", "7d444840-9dc0-11d1-b245-5ffdce74fad2")
	case schema.Format == "date":
		add(true, "2027-02-30", "tomorrow")
		add(false, "0000-01-01", "0001-01-01", "9999-12-31")
	case schema.Format == "date-time":
		add(true, "2027-01-04", "tomorrow")
		add(false, "0000-01-01T00:00:00+14:00", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00")
	default:
		// "e30" and "bnVsbA" are the cursors that decode to {} and null.
		add(false, " ", "a\x00b", "\xff\xfe", `'"%_\<b>`, "走🏃", "e30", "bnVsbA")
		if schema.MaxLength != nil {
			maxLength := int(min(*schema.MaxLength, math.MaxInt32))
			add(false, strings.Repeat("x", maxLength))
			add(true, strings.Repeat("x", maxLength+1))
		}
	}
	return mutations
}

// toJSONNumber avoids the exponent with which a large float64 is printed.
func toJSONNumber(value float64) json.Number {
	return json.Number(strconv.FormatFloat(value, 'f', -1, 64))
}
