package httpapi

import (
	"errors"
	"reflect"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/samber/lo"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
)

// reasonByTag describes the rules that a schema cannot express. The struct tags are in api/go-overlay.yaml.
var reasonByTag = map[string]string{
	"min":                   "must not be empty",
	"unique":                "must not repeat an ID",
	"rate_period_id":        "must be `initial` or an existing date",
	"after_start":           "must not be less than its start value",
	"classified":            "must not be `unclassified` on a reviewed or finalised trip",
	"required_for_business": "is required on a reviewed or finalised business trip",
}

var (
	bodyValidator = newBodyValidator()
	// indexNotation turns the validator's `trips[0].endAt` into `trips.0.endAt`, as schema violations are reported.
	indexNotation = strings.NewReplacer("[", ".", "]", "")
)

func newBodyValidator() *validator.Validate {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	lo.Must0(validate.RegisterValidation("rate_period_id", isRatePeriodID))
	validate.RegisterStructValidation(validateTrip, api.Trip{})
	validate.RegisterStructValidation(validateTripSet, api.TripSet{})
	return validate
}

// checkBodyRules returns the first violation in body.
func checkBodyRules(body any) error {
	err := bodyValidator.Struct(body)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	_, path, _ := strings.Cut(violations[0].Namespace(), ".")
	return apierror.NewInvalidField(indexNotation.Replace(path), reasonByTag[violations[0].Tag()])
}

// checkRecord is checkBodyRules for a record that is addressed by pathID.
func checkRecord[ID comparable](record any, recordID, pathID ID) error {
	if recordID != pathID {
		return apierror.NewInvalidField("id", "must equal the ID in the path")
	}
	return checkBodyRules(record)
}

func isRatePeriodID(level validator.FieldLevel) bool {
	id := level.Field().String()
	_, err := api.ParseDate(id)
	return id == "initial" || err == nil
}

func validateTrip(level validator.StructLevel) {
	trip := level.Current().Interface().(api.Trip)
	if trip.EndAt.Before(trip.StartAt) {
		level.ReportError(trip.EndAt, "endAt", "", "after_start", "")
	}
	if trip.OdoStart != nil && trip.OdoEnd != nil && *trip.OdoEnd < *trip.OdoStart {
		level.ReportError(trip.OdoEnd, "odoEnd", "", "after_start", "")
	}
	if trip.Status == api.TripStatusDraft {
		return
	}
	if trip.Category == api.TripCategoryUnclassified {
		level.ReportError(trip.Category, "category", "", "classified", "")
	}
	if trip.Category == api.TripCategoryBusiness && strings.TrimSpace(trip.Purpose) == "" {
		level.ReportError(trip.Purpose, "purpose", "", "required_for_business", "")
	}
	if trip.Category == api.TripCategoryBusiness && trip.PartnerID == nil {
		level.ReportError(trip.PartnerID, "partnerId", "", "required_for_business", "")
	}
}

func validateTripSet(level validator.StructLevel) {
	set := level.Current().Interface().(api.TripSet)
	for _, trip := range set.Trips {
		if slices.ContainsFunc(set.Tombstones, func(source api.TripTombstone) bool { return source.ID == trip.ID }) {
			level.ReportError(set.Trips, "trips", "", "unique", "")
			return
		}
	}
}
