<!doctype html>
<title>Garlic Shrimp Pesto Linguine | Example Blog</title>
<script type="application/ld+json">
  {
    "@context": "https://schema.org",
    "@type": "Recipe",
    "name": "Garlic Shrimp Pesto Linguine",
    "image": "/linguine.webp",
    "recipeYield": "4 servings",
    "totalTime": "PT25M",
    "recipeIngredient": [
      "12 oz linguine",
      "1 lb shrimp, peeled",
      "2 tbsp olive oil",
      "4 cloves garlic",
      "1/2 cup (120 ml) heavy cream",
      "3 tbsp pesto",
      "1/4 tsp nutmeg",
      "1 lemon"
    ],
    "recipeInstructions": [
      "Slice the garlic and halve the lemon.",
      "Heat the olive oil in a large skillet and sear the shrimp until pink, 3 to 4 minutes. Transfer the shrimp to a plate.",
      "Bring a large pot of salted water to a boil. Cook the linguine in the pot for 9 minutes, then drain.",
      "In another skillet, simmer the garlic, cream and nutmeg for 2 minutes.",
      "Toss in the linguine, shrimp and pesto, and squeeze the lemon over."
    ]
  }
</script>
<h1>Garlic Shrimp Pesto Linguine</h1>
