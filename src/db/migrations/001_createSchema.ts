export const CREATE_SCHEMA = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY NOT NULL DEFAULT (lower(hex(randomblob(16)))),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  name_key TEXT NOT NULL UNIQUE,
  icon TEXT NOT NULL,
  color TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  is_system INTEGER NOT NULL DEFAULT 0 CHECK (is_system IN (0, 1))
) STRICT;
CREATE UNIQUE INDEX system_category ON categories (is_system) WHERE is_system = 1;
INSERT INTO categories (name, name_key, icon, color, sort_order, is_system)
  VALUES ('Uncategorized', 'uncategorized', 'file-tray', '#64748b', 0, 1);

CREATE TABLE articles (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE DEFAULT (lower(hex(randomblob(16)))),
  url TEXT NOT NULL UNIQUE,
  original_url TEXT NOT NULL,
  title TEXT NOT NULL DEFAULT '',
  site_name TEXT,
  saved_at INTEGER NOT NULL,
  read_at INTEGER,
  category_id TEXT NOT NULL REFERENCES categories (id),
  category_source TEXT NOT NULL DEFAULT 'auto' CHECK (category_source IN ('auto', 'user')),
  summary_state TEXT NOT NULL DEFAULT 'pending'
    CHECK (summary_state IN ('pending', 'summarizing', 'sentToDesktop', 'done', 'failed')),
  summary_source TEXT CHECK (summary_source IN ('device', 'desktop')),
  fail_count INTEGER NOT NULL DEFAULT 0 CHECK (fail_count >= 0),
  failure_reason TEXT CHECK (failure_reason IN (
    'connectionFailed', 'timeout', 'notFound', 'accessDenied', 'serverError', 'signInRequired', 'captchaRequired',
    'consentRequired', 'notArticle', 'noReadableText', 'modelDeclined', 'unsupportedLanguage', 'modelError'
  )),
  reading_minutes INTEGER,
  excerpt TEXT,
  short_summary TEXT,
  long_summary TEXT CHECK (json_type(long_summary) = 'array'),
  note TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX articles_by_saved_at ON articles (saved_at);
CREATE INDEX articles_by_category ON articles (category_id, saved_at);
CREATE INDEX unread_articles ON articles (saved_at) WHERE read_at IS NULL;
CREATE INDEX unread_articles_by_category ON articles (category_id, saved_at) WHERE read_at IS NULL;
CREATE INDEX pending_articles ON articles (saved_at) WHERE summary_state = 'pending';
CREATE INDEX unfetched_articles ON articles (saved_at) WHERE summary_state = 'pending' AND excerpt IS NULL;
CREATE INDEX summarizing_articles ON articles (saved_at) WHERE summary_state = 'summarizing';
CREATE INDEX sent_to_desktop_articles ON articles (saved_at) WHERE summary_state = 'sentToDesktop';

CREATE TABLE article_texts (
  article_row_id INTEGER PRIMARY KEY REFERENCES articles (row_id) ON DELETE CASCADE,
  text TEXT NOT NULL
) STRICT;

CREATE TABLE tags (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE DEFAULT (lower(hex(randomblob(16)))),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 24),
  name_key TEXT NOT NULL UNIQUE,
  article_count INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX tags_by_article_count ON tags (article_count DESC, name_key);

-- row_id keeps an article's tags in the order of attachment.
CREATE TABLE article_tags (
  row_id INTEGER PRIMARY KEY,
  article_row_id INTEGER NOT NULL REFERENCES articles (row_id) ON DELETE CASCADE,
  tag_row_id INTEGER NOT NULL REFERENCES tags (row_id),
  source TEXT NOT NULL CHECK (source IN ('auto', 'user')),
  UNIQUE (article_row_id, tag_row_id)
) STRICT;
CREATE INDEX article_tags_by_tag ON article_tags (tag_row_id, article_row_id);

CREATE TRIGGER increment_tag_count AFTER INSERT ON article_tags BEGIN
  UPDATE tags SET article_count = article_count + 1 WHERE row_id = new.tag_row_id;
END;
CREATE TRIGGER decrement_tag_count AFTER DELETE ON article_tags BEGIN
  UPDATE tags SET article_count = article_count - 1 WHERE row_id = old.tag_row_id;
  DELETE FROM tags WHERE row_id = old.tag_row_id AND article_count = 0;
END;

-- rowid is articles.row_id. The text arrives tokenized, so the tokenizer accepts every character of a token.
-- The prefix index serves the first keystroke of a search and single CJK characters.
CREATE VIRTUAL TABLE article_search USING fts5 (
  tokens,
  content = '',
  contentless_delete = 1,
  prefix = 1,
  tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M* So' tokenchars '+#'"
);
CREATE TRIGGER delete_search_entry AFTER DELETE ON articles BEGIN
  DELETE FROM article_search WHERE rowid = old.row_id;
END;

CREATE TABLE settings (
  row_id INTEGER PRIMARY KEY CHECK (row_id = 1),
  reminder_enabled INTEGER NOT NULL DEFAULT 0 CHECK (reminder_enabled IN (0, 1)),
  reminder_time TEXT NOT NULL DEFAULT '20:00'
    CHECK (reminder_time GLOB '[0-2][0-9]:[0-5][0-9]' AND reminder_time < '24:00'),
  desktop_mode TEXT NOT NULL DEFAULT 'fallback' CHECK (desktop_mode IN ('fallback', 'always')),
  category_suggestion_dismissed INTEGER NOT NULL DEFAULT 0 CHECK (category_suggestion_dismissed IN (0, 1))
) STRICT;
INSERT INTO settings (row_id) VALUES (1);

CREATE TABLE pairing (
  row_id INTEGER PRIMARY KEY CHECK (row_id = 1),
  device_id TEXT NOT NULL,
  desktop_id TEXT NOT NULL,
  desktop_name TEXT NOT NULL,
  paired_at INTEGER NOT NULL,
  directory_uri TEXT
) STRICT;

-- Ended pairings whose files must still be deleted from the cloud.
CREATE TABLE removed_pairings (
  device_id TEXT PRIMARY KEY NOT NULL,
  desktop_id TEXT NOT NULL,
  directory_uri TEXT
) STRICT;

-- A null article_row_id marks a job that must still be deleted from the cloud.
CREATE TABLE desktop_jobs (
  job_id TEXT PRIMARY KEY NOT NULL DEFAULT (lower(hex(randomblob(16)))),
  article_row_id INTEGER UNIQUE REFERENCES articles (row_id) ON DELETE SET NULL,
  created_at INTEGER NOT NULL,
  uploaded_at INTEGER
) STRICT;
`;
