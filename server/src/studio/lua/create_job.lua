-- Create a job and count it against its quotas, atomically.
-- KEYS: the job record, the idempotency record, then one counter per quota.
-- ARGV[1]: JSON {job: {id, state, deadline}, ttl_seconds, quotas: [{limit, ttl_seconds}]}.
-- Returns {"ok", job id} or {"exceeded", zero-based quota index}.
local job_key, idempotency_key = KEYS[1], KEYS[2]
local counter_keys = { unpack(KEYS, 3) }
local request = cjson.decode(ARGV[1])
local job = request.job

local existing_job_id = redis.call("GET", idempotency_key)
if existing_job_id then
  return { "ok", existing_job_id }
end

for index, quota in ipairs(request.quotas) do
  if tonumber(redis.call("GET", counter_keys[index]) or 0) >= quota.limit then
    return { "exceeded", index - 1 }
  end
end

for index, quota in ipairs(request.quotas) do
  redis.call("INCR", counter_keys[index])
  redis.call("EXPIRE", counter_keys[index], quota.ttl_seconds)
end

redis.call("HSET", job_key, "id", job.id, "state", job.state, "deadline", job.deadline)
redis.call("EXPIRE", job_key, request.ttl_seconds)
redis.call("SET", idempotency_key, job.id, "EX", request.ttl_seconds)
return { "ok", job.id }
