package relationship

import "fmt"

// The functions in this file return SQL fragments. Every argument is a column reference, a table
// alias or a placeholder such as "$1", never a value.

// SelectFriendIDs returns a query for the ids of userID's friends.
func SelectFriendIDs(userID string) string {
	return fmt.Sprintf(`
		SELECT addressee_id FROM friendships WHERE requester_id = %[1]s AND status = 'accepted'
		UNION ALL
		SELECT requester_id FROM friendships WHERE addressee_id = %[1]s AND status = 'accepted'`, userID)
}

// IsFriendSQL returns the condition that otherID is a friend of viewerID.
func IsFriendSQL(viewerID, otherID string) string {
	return fmt.Sprintf("(%s IN (%s))", otherID, SelectFriendIDs(viewerID))
}

// IsBlockedSQL returns the condition that either user has blocked the other. It is false for a
// NULL otherID.
func IsBlockedSQL(viewerID, otherID string) string {
	return fmt.Sprintf(`coalesce(%[2]s IN (
		SELECT blocked_id FROM blocks WHERE blocks.user_id = %[1]s
		UNION ALL
		SELECT blocks.user_id FROM blocks WHERE blocked_id = %[1]s), false)`, viewerID, otherID)
}

// IsMinorSQL returns the condition that the users row called userAlias is a minor at now. The
// protection lasts until the 18th birthday has begun in every time zone, and covers a missing
// birth date.
func IsMinorSQL(userAlias, now string) string {
	return fmt.Sprintf("coalesce(%s.birth_date + interval '18 years 12 hours' > %s::timestamptz, true)", userAlias, now)
}

// SelectCounterpart returns the select list that fills a Counterpart from the users row called
// userAlias, which may be the NULL side of an outer join.
func SelectCounterpart(userAlias, viewerID, now string) string {
	otherID := userAlias + ".id"
	return fmt.Sprintf(`
		%[1]s.id AS counterpart_id,
		coalesce(%[1]s.display_name, '') AS counterpart_name,
		%[1]s.photo_id AS counterpart_photo_id,
		coalesce(%[1]s.show_name, false) AS is_named_on_map,
		coalesce(%[1]s.id = %[2]s, false) AS is_viewer,
		coalesce(%[3]s, false) AS is_friend,
		%[4]s AS is_blocked,
		%[5]s AS is_minor`,
		userAlias, viewerID, IsFriendSQL(viewerID, otherID), IsBlockedSQL(viewerID, otherID), IsMinorSQL(userAlias, now))
}
