package dialogue

import (
	"fmt"
	"reflect"
	"slices"
	"strings"
)

// mergeFields adds the fields of one file to target: lists are concatenated, and mappings are united.
func mergeFields(target, source reflect.Value) error {
	for field, value := range source.Fields() {
		existing := target.FieldByIndex(field.Index)
		switch {
		case value.IsZero():
		case field.Anonymous, field.Type == reflect.TypeFor[Cues]():
			if err := mergeFields(existing, value); err != nil {
				return err
			}
		case existing.IsZero():
			existing.Set(value)
		case value.Kind() == reflect.Slice:
			existing.Set(reflect.AppendSlice(existing, value))
		case value.Kind() == reflect.Map:
			for key, entry := range value.Seq2() {
				if existing.MapIndex(key).IsValid() {
					return fmt.Errorf("%s.%s is already defined in another file", field.Tag.Get("yaml"), key)
				}
				existing.SetMapIndex(key, entry)
			}
		default:
			return fmt.Errorf("%s is already defined in another file", field.Tag.Get("yaml"))
		}
	}
	return nil
}

// visitAll calls visit for each T that the pointer root reaches through exported fields, in a fixed order.
func visitAll[T any](root any, visit func(*T)) {
	targetType := reflect.TypeFor[T]()
	visitValues(reflect.ValueOf(root), func(value reflect.Value) {
		if value.Type() == targetType && value.CanAddr() {
			visit(value.Addr().Interface().(*T))
		}
	})
}

func visitValues(value reflect.Value, visit func(reflect.Value)) {
	visit(value)
	switch value.Kind() {
	case reflect.Pointer:
		if !value.IsNil() {
			visitValues(value.Elem(), visit)
		}
	case reflect.Struct:
		for index := range value.NumField() {
			if field := value.Field(index); field.CanInterface() {
				visitValues(field, visit)
			}
		}
	case reflect.Slice:
		for index := range value.Len() {
			visitValues(value.Index(index), visit)
		}
	case reflect.Map:
		keys := value.MapKeys()
		slices.SortFunc(keys, func(a, b reflect.Value) int { return strings.Compare(a.String(), b.String()) })
		for _, key := range keys {
			visitValues(value.MapIndex(key), visit)
		}
	}
}

// visitLines calls visit for each non-empty line below root.
func visitLines(root any, visit func(Line)) {
	visitValues(reflect.ValueOf(root), func(value reflect.Value) {
		switch value.Type() {
		case reflect.TypeFor[Line]():
			if !value.IsZero() {
				visit(value.Interface().(Line))
			}
		case reflect.TypeFor[Wording]():
			var previous []Line
			for _, band := range bands {
				lines := value.Interface().(Wording).ListLines(band)
				for _, line := range lines {
					if !slices.Contains(previous, line) {
						visit(line)
					}
				}
				previous = lines
			}
		}
	})
}
