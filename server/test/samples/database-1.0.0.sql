-- pg_dump of the rows that server 1.0.0 wrote under DEV_SETTINGS. upgrade.test.ts has their secrets.
INSERT INTO public.accounts (id, email, created_at) OVERRIDING SYSTEM VALUE VALUES (1, 'ana@example.com', '2027-01-10 10:49:09.002+00');
INSERT INTO public.token_families (id, account_id, key_hash, refresh_token_hash, rotation_salt, rotated_at, expires_at) OVERRIDING SYSTEM VALUE VALUES (1, 1, '\xe8fbc59e3d36fa2be139878047de3fd4126c170d259641e61563fca6b7d4df1e', '\xb423d6fb5b7b70d35b1840761afac6c62616c39927783e5711d414a2307071af', NULL, NULL, '2027-04-10 10:49:09.002+00');
INSERT INTO public.access_tokens (token_hash, family_id, expires_at, is_used) VALUES ('\x825549b2648e787e0981c3a6505de2e28e1ed733eb6006ffe398c128f65895d5', 1, '2027-01-10 11:04:09.002+00', false);
INSERT INTO public.code_states (email_hash, code_hash, code_expires_at, failure_count, failures_expire_at) VALUES ('e6f5f98b09f2a4c23203fdc1a25425566b4b6a40109894dd782b6d7365a61a55', '\xd0b6171ba2c1ab51021f417fb42c7f813af976d0c76d0637a8c619c7ab1443e9', '2027-01-10 10:59:09.141+00', 0, '1970-01-01 00:00:00+00');
INSERT INTO public.code_states (email_hash, code_hash, code_expires_at, failure_count, failures_expire_at) VALUES ('9ece9a405871d6b77e64fd4a042be2aa6e53acc6f64977ca4c1303aaaedd1035', '\xd04d3fc9e31c8a496cc9b7e1def7d0844b30337718fba7ce126f2a862ff3be9b', '2027-01-10 10:59:09.271+00', 0, '1970-01-01 00:00:00+00');
INSERT INTO public.code_states (email_hash, code_hash, code_expires_at, failure_count, failures_expire_at) VALUES ('5c1d06b0706dd775fb2faf35657d5a3cd24d56b8119f3e284511582a543979a8', NULL, '1970-01-01 00:00:00+00', 5, '2027-01-10 11:04:09.321+00');
SELECT pg_catalog.setval('public.accounts_id_seq', 1, true);
SELECT pg_catalog.setval('public.token_families_id_seq', 1, true);
