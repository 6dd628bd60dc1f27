-- $1 session, $2 now, $3 the selected organization, if any.
SELECT sessions.user_id, members.id, members.organization_id, members.role,
       members.location_ids, organizations.timezone, organizations.plan,
       organizations.trial_ends_at
FROM sessions
JOIN members ON members.user_id = sessions.user_id AND members.active
JOIN organizations ON organizations.id = members.organization_id
WHERE sessions.id = $1 AND sessions.expires_at > $2
  AND ($3::uuid IS NULL OR members.organization_id = $3)
LIMIT 2
