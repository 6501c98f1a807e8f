<!doctype html>
<title>Smoky Chickpeas on Toast - Example Notes</title>
<nav><a href="/">Home</a></nav>
<article>
  <h1>Smoky Chickpeas on Toast</h1>
  <p>This is what gets made when the fridge is empty and the shops are closed.</p>
  <p>Serves 2. Ready in 15 minutes.</p>
  <h2>What you need</h2>
  <ul>
    <li>1 (15 oz) can chickpeas, drained</li>
    <li>2 tbsp tomato paste</li>
    <li>1 tsp smoked paprika</li>
    <li>2 slices sourdough</li>
    <li>Olive oil</li>
  </ul>
  <h2>Method</h2>
  <p>Fry the tomato paste and paprika in olive oil for 1 minute.</p>
  <p>Add the chickpeas and a splash of water, and simmer for 8 minutes.</p>
  <p>Meanwhile, toast the sourdough. Spoon the chickpeas on top.</p>
  <h2>Comments</h2>
  <p>Add a fried egg!</p>
</article>
