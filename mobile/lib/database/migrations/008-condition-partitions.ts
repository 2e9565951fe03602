/**
 * Stored conditions become one partition of whole-track conditions, which the next refresh replaces. Sent reports
 * join the account's other submissions.
 */
export const CONDITION_PARTITIONS_MIGRATION = `
  CREATE TABLE conditionPartitions (digest TEXT PRIMARY KEY, partitionJson TEXT NOT NULL);
  INSERT INTO conditionPartitions
  SELECT hex(randomblob(8)), json_object('conditions', json_group_array(json_set(
    json_remove(conditionJson, '$.trackId', '$.trackName', '$.condition', '$.aliasIds'),
    '$.id', trackId, '$.authority', NULL, '$.extent', 'track', '$.effect', conditionJson ->> 'condition',
    '$.roadName', conditionJson ->> 'trackName', '$.trackIds', json(aliasIdsJson)
  ))) FROM trackConditions HAVING count(*) > 0;
  DROP TABLE trackConditions;

  INSERT INTO ownSubmissions (ownerId, kind, id, poiId, recordJson)
  SELECT ownerId, 'conditionReport', id, '', json_object(
    'id', id, 'trackId', trackId, 'trackName', trackName, 'lat', lat, 'lon', lon, 'condition', condition, 'note', note,
    'observedOn', observedOn, 'reportedAt', reportedAt, 'status', status, 'rejectionReason', rejectionReason
  ) FROM conditionReports;
  DROP TABLE conditionReports;`;
