<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ideas · Left Leaning Dating</title>
    <meta
      name="description"
      content="Members suggest ideas and vote. The most voted are built first."
    />
    <link rel="icon" href="images/logo.svg" />
    <link rel="stylesheet" href="styles/site.css" />
    <link rel="stylesheet" href="styles/ideas.css" />
    <script type="module" src="scripts/frame.js"></script>
    <script type="module" src="scripts/ideas.js"></script>
  </head>
  <body>
    <site-header></site-header>

    <main class="wrap page">
      <h1>Ideas</h1>
      <p class="lead">
        Suggest what we should build, and vote on others’ ideas. The most voted are built first.
        Nobody sees who wrote or voted for what.
      </p>
      <member-gate purpose="Sign in to read, suggest and vote">
        <div class="board" hidden>
          <form class="panel" id="new-idea" aria-labelledby="suggest" novalidate>
            <h2 id="suggest">Suggest an idea</h2>
            <label for="title">Title</label>
            <input id="title" name="title" autocomplete="off" aria-describedby="title-error" />
            <p class="error" id="title-error" role="alert"></p>
            <label for="text">Details (optional)</label>
            <textarea id="text" name="text" rows="3" aria-describedby="text-error"></textarea>
            <p class="error" id="text-error" role="alert"></p>
            <p class="error" data-form-error role="alert"></p>
            <button class="button">Add idea</button>
            <p class="done" id="added" role="status"></p>
          </form>
          <section aria-label="Ideas, most voted first">
            <ol class="ideas" id="ideas"></ol>
            <p class="notice" id="empty" hidden>No ideas yet. Yours can be the first.</p>
            <form id="more">
              <p class="error" data-form-error role="alert"></p>
              <button class="button secondary">Load ideas</button>
            </form>
          </section>
        </div>
      </member-gate>
    </main>
    <template id="idea">
      <li class="panel idea">
        <form class="voting">
          <button class="vote"><span class="count"></span></button>
        </form>
        <div class="words">
          <h2></h2>
          <p class="text"></p>
          <span class="tag"></span>
          <form class="staff" hidden>
            <select name="status">
              <option value="open">Open</option>
              <option value="planned">Planned</option>
              <option value="built">Built</option>
              <option value="hidden">Hidden</option></select
            ><button class="button secondary">Set status</button>
          </form>
          <p class="error" role="alert"></p>
        </div>
      </li>
    </template>
    <site-footer></site-footer>
  </body>
</html>
