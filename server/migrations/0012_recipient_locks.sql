-- Takes the row lock that a notification's foreign key needs, or returns false while a request
-- holds a conflicting one. Requests lock a member before that member's shifts and entries. A job
-- calls this in its WHERE clause to lock in the same order, because it could otherwise deadlock.
-- The cost makes the planner apply the other conditions first.
CREATE FUNCTION try_lock_recipient(target_member_id uuid) RETURNS boolean
LANGUAGE sql VOLATILE COST 10000
RETURN EXISTS (SELECT FROM members WHERE id = target_member_id FOR KEY SHARE SKIP LOCKED);
