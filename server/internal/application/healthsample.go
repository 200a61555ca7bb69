package application

import "stridehold/server/internal/healthsample"

func (a *Application) wireHealthSample() {
	a.HealthSample = healthsample.NewService(a.DB, a.Clock)
}
