-- +goose Up
INSERT INTO badges (code, title, category, criteria, xp, emblem, hue, month_of_year)
SELECT code, title, category, jsonb_build_object('metric', metric, 'target', target), xp, emblem, hue, month_of_year
FROM (VALUES
    ('season-top-10', 'Top 10', 'season', 'seasonRank', 10, 250, 'trophy', 43, NULL),

    ('first-stride', 'First Stride', 'training', 'workouts', 1, 20, 'footprints', 226, NULL),
    ('know-your-pace', 'Know Your Pace', 'training', 'tests', 1, 20, 'gauge', 200, NULL),
    ('proof-of-progress', 'Proof of Progress', 'training', 'tests', 4, 100, 'trending-up', 160, NULL),
    ('on-plan', 'On Plan', 'training', 'sessions', 10, 75, 'calendar-check', 140, NULL),
    ('creature-of-habit', 'Creature of Habit', 'training', 'sessions', 100, 300, 'repeat', 280, NULL),
    ('high-five', 'High Five', 'training', 'longestRunM', 5000, 50, 'hand', 30, NULL),
    ('double-digits', 'Double Digits', 'training', 'longestRunM', 10000, 100, 'milestone', 12, NULL),
    ('half-marathoner', 'Half Marathoner', 'training', 'longestRunM', 21097, 200, 'medal', 340, NULL),
    ('marathoner', 'Marathoner', 'training', 'longestRunM', 42195, 400, 'award', 48, NULL),
    ('open-road', 'Open Road', 'training', 'distanceM', 100000, 100, 'route', 185, NULL),
    ('long-haul', 'Long Haul', 'training', 'distanceM', 1000000, 500, 'globe', 250, NULL),

    ('first-claim', 'First Claim', 'territory', 'capturedCells', 1, 20, 'flag', 226, NULL),
    ('neighbourhood', 'Neighbourhood', 'territory', 'capturedCells', 50, 75, 'house', 150, NULL),
    ('cartographer', 'Cartographer', 'territory', 'capturedCells', 250, 150, 'map', 38, NULL),
    ('stronghold', 'Stronghold', 'territory', 'capturedCells', 1000, 400, 'castle', 270, NULL),
    ('land-rush', 'Land Rush', 'territory', 'mostCellsInRun', 20, 100, 'zap', 52, NULL),
    ('challenger', 'Challenger', 'territory', 'retakenCells', 1, 30, 'swords', 8, NULL),
    ('conqueror', 'Conqueror', 'territory', 'retakenCells', 100, 250, 'crown', 330, NULL),
    ('groundskeeper', 'Groundskeeper', 'territory', 'refreshedCells', 100, 100, 'shield', 175, NULL),

    ('first-rep', 'First Rep', 'strength', 'strengthSets', 1, 20, 'dumbbell', 258, NULL),
    ('built-to-last', 'Built to Last', 'strength', 'strengthSets', 100, 100, 'biceps-flexed', 300, NULL),
    ('iron-legs', 'Iron Legs', 'strength', 'strengthSets', 500, 300, 'anvil', 210, NULL),
    ('best-of-both', 'Best of Both', 'strength', 'hybridWorkouts', 5, 75, 'blend', 20, NULL),
    ('loosened-up', 'Loosened Up', 'strength', 'mobilityWorkouts', 10, 75, 'feather', 182, NULL),

    ('curious-mind', 'Curious Mind', 'learning', 'lessons', 1, 20, 'lightbulb', 46, NULL),
    ('student-of-form', 'Student of Form', 'learning', 'lessons', 5, 50, 'book-open', 130, NULL),
    ('graduate', 'Graduate', 'learning', 'lessons', 12, 150, 'graduation-cap', 240, NULL),

    ('frost-runner', 'Frost Runner', 'monthly', 'workouts', 12, 150, 'snowflake', 216, 1),
    ('fresh-tracks', 'Fresh Tracks', 'monthly', 'capturedCells', 40, 150, 'mountain-snow', 190, 1),
    ('steady-heart', 'Steady Heart', 'monthly', 'sessions', 10, 150, 'heart', 345, 2),
    ('night-watch', 'Night Watch', 'monthly', 'refreshedCells', 50, 150, 'moon-star', 255, 2),
    ('green-shoots', 'Green Shoots', 'monthly', 'workouts', 12, 150, 'sprout', 120, 3),
    ('tailwind', 'Tailwind', 'monthly', 'distanceM', 50000, 150, 'wind', 178, 3),
    ('rain-or-shine', 'Rain or Shine', 'monthly', 'sessions', 12, 150, 'umbrella', 205, 4),
    ('full-spectrum', 'Full Spectrum', 'monthly', 'hybridWorkouts', 4, 150, 'rainbow', 290, 4),
    ('in-bloom', 'In Bloom', 'monthly', 'workouts', 14, 150, 'flower', 322, 5),
    ('free-bird', 'Free Bird', 'monthly', 'capturedCells', 60, 150, 'bird', 165, 5),
    ('solstice', 'Solstice', 'monthly', 'distanceM', 60000, 150, 'sun', 45, 6),
    ('first-light', 'First Light', 'monthly', 'sessions', 12, 150, 'sunrise', 18, 6),
    ('full-sail', 'Full Sail', 'monthly', 'workouts', 12, 150, 'sailboat', 196, 7),
    ('trailblazer', 'Trailblazer', 'monthly', 'capturedCells', 60, 150, 'compass', 28, 7),
    ('slow-burn', 'Slow Burn', 'monthly', 'strengthSets', 60, 150, 'flame', 10, 8),
    ('base-camp', 'Base Camp', 'monthly', 'refreshedCells', 60, 150, 'tent', 95, 8),
    ('harvest', 'Harvest', 'monthly', 'capturedCells', 50, 150, 'wheat', 40, 9),
    ('back-on-track', 'Back on Track', 'monthly', 'sessions', 12, 150, 'backpack', 232, 9),
    ('leaf-chaser', 'Leaf Chaser', 'monthly', 'distanceM', 60000, 150, 'leaf', 24, 10),
    ('ghost-runner', 'Ghost Runner', 'monthly', 'workouts', 13, 150, 'ghost', 272, 10),
    ('storm-proof', 'Storm Proof', 'monthly', 'sessions', 12, 150, 'cloud-lightning', 222, 11),
    ('anchored', 'Anchored', 'monthly', 'strengthSets', 60, 150, 'anchor', 172, 11),
    ('evergreen', 'Evergreen', 'monthly', 'refreshedCells', 50, 150, 'tree-pine', 148, 12),
    ('grand-finale', 'Grand Finale', 'monthly', 'workouts', 12, 150, 'sparkles', 355, 12)
) AS catalogue (code, title, category, metric, target, xp, emblem, hue, month_of_year);

-- +goose Down
DELETE FROM badges;
