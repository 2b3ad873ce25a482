<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Left Leaning Dating</title>
    <meta
      name="description"
      content="Dating and friendship for left-leaning adults. A few profiles a day, no ads and no phone number."
    />
    <link rel="icon" href="images/logo.svg" />
    <link rel="stylesheet" href="styles/site.css" />
    <link rel="stylesheet" href="styles/landing.css" />
    <script type="module" src="scripts/frame.js"></script>
  </head>
  <body>
    <site-header></site-header>

    <main>
      <section class="hero">
        <div class="wrap hero-row">
          <div>
            <p class="tag">For adults, 18 and over</p>
            <h1>Meet people who <em>lean your way</em></h1>
            <p class="lead">
              Dating and friendship for people on the left. A few profiles a day, real
              conversations, no ads and no phone number.
            </p>
            <p class="actions">
              <a class="button" href="/">Open the app</a>
              <a class="button secondary" href="#how">How it works</a>
            </p>
          </div>
          <div
            class="deck"
            role="img"
            aria-label="A drawn profile card, swiped to the left and stamped Like"
          >
            <div class="card back">
              <img src="images/card-back.webp" alt="" width="600" height="800" />
            </div>
            <div class="card front">
              <img src="images/card-front.webp" alt="" width="600" height="800" />
              <span class="stamp">Like</span>
              <div class="caption">
                <strong>Noor, 31</strong
                ><span>Library worker. Will bring snacks to the picket.</span>
              </div>
            </div>
          </div>
        </div>
      </section>
      <section class="wrap band" id="how">
        <h2>Here, left means like</h2>
        <ol class="steps">
          <li class="panel">
            <h3>See a few people a day</h3>
            <p>
              Choose 1, 3 or 5 profiles. Swipe left to like and right to pass. You can undo a pass
              at any time, and see who liked you.
            </p>
          </li>
          <li class="panel">
            <h3>Match, then say hello</h3>
            <p>
              A conversation opens only when you both like each other. Your deck pauses until one of
              you writes, so matches never pile up.
            </p>
          </li>
          <li class="panel">
            <h3>Leave kindly</h3>
            <p>
              A quiet reminder tells you when someone is waiting. If it isn’t working, a ready-made
              farewell closes the conversation politely.
            </p>
          </li>
        </ol>
        <p class="notice">
          <strong>A like is not consent.</strong> It only opens a conversation, and either of you
          can say no at any time.
        </p>
      </section>
      <section class="wrap band">
        <h2>Made for people, with nothing to sell</h2>
        <ul class="points">
          <li>
            <h3>Friends too</h3>
            <p>
              Friendship has its own deck, and themed rooms bring together people who care about the
              same things.
            </p>
          </li>
          <li>
            <h3>Text only</h3>
            <p>
              Nobody can send you a picture. Report and block are on every card, conversation and
              room.
            </p>
          </li>
          <li>
            <h3>Checked photos</h3>
            <p>
              Every photo is checked on our own server before others see it. Doubtful ones wait for
              a moderator.
            </p>
          </li>
          <li>
            <h3>Location is optional</h3>
            <p>Your phone rounds it to about a kilometre. Others see only a broad distance.</p>
          </li>
          <li>
            <h3>No ads, no trackers</h3>
            <p>
              We don’t sell or rent what you tell us. <a href="privacy.html">Read what we keep</a>.
            </p>
          </li>
          <li>
            <h3>Yours to take back</h3>
            <p>
              Export your data or <a href="delete-account.html">delete your account</a> whenever you
              like.
            </p>
          </li>
        </ul>
      </section>
      <section class="wrap band">
        <div class="invitation">
          <div>
            <h2>Members decide what comes next</h2>
            <p>Suggest an idea and vote on others. The most voted are built first.</p>
          </div>
          <a class="button secondary" href="ideas.html">See the ideas board</a>
        </div>
      </section>
    </main>
    <site-footer></site-footer>
  </body>
</html>
