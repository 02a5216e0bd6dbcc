-- Compare-and-set on a job's state. Never recreates a deleted job.
-- KEYS[1]: the job record. ARGV: the expected state, then field and value pairs.
-- Returns 1 if the record was updated, else 0.
if redis.call("HGET", KEYS[1], "state") ~= ARGV[1] then
  return 0
end
redis.call("HSET", KEYS[1], unpack(ARGV, 2))
return 1
