ALTER TABLE "care_areas" ADD COLUMN "translations" jsonb DEFAULT '{}'::jsonb NOT NULL;
--> statement-breakpoint
UPDATE care_areas SET translations = bundled.translations::jsonb FROM (VALUES
  ('communication', '{"es": {"Talking and understanding": "Hablar y entender", "Communication": "Comunicación"}}'),
  ('cognitive', '{"es": {"Thinking and learning": "Pensar y aprender", "Cognitive": "Cognición"}}'),
  ('daily-living', '{"es": {"Everyday skills": "Habilidades del día a día", "Daily living": "Vida diaria"}}'),
  ('behavioural', '{"es": {"Feelings and actions": "Emociones y acciones", "Behavioural": "Conducta"}}'),
  ('sensory', '{"es": {"Senses and comfort": "Sentidos y bienestar", "Sensory": "Sensorial"}}'),
  ('motor', '{"es": {"Moving and using hands": "Moverse y usar las manos", "Motor": "Motricidad"}}')
) AS bundled (key, translations) WHERE care_areas.key = bundled.key;
