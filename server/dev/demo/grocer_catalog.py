from dev.demo.stores import DemoItem

SLICING_OPTIONS = {
    "option_groups": [
        {
            "names": {"en": "Slicing"},
            "min_selections": 1,
            "options": [{"names": {"en": "Whole"}}, {"names": {"en": "Sliced"}}],
        }
    ]
}

CATEGORIES = {
    "Fruit & veg": [
        DemoItem("avocado", "Ripe avocados", "Pack of 2", 250, "Creamy Hass avocados, ready to eat today."),
        DemoItem("strawberry", "Strawberries", "400 g", 425, "Sweet and fragrant, grown under glass in Kent."),
        DemoItem("mango", "Alphonso mango", "Each", 190, "Rich, buttery and intensely sweet."),
        DemoItem("broccoli", "Broccoli", "350 g", 120, "Tight green heads from Lincolnshire."),
        DemoItem("carrot", "Carrots", "1 kg", 95, "Crunchy raw, sweet when roasted."),
        DemoItem("tomato", "Vine tomatoes", "500 g", 230, "Ripened on the vine on the Isle of Wight."),
        DemoItem("apple", "Gala apples", "Pack of 6", 240, "Crisp, juicy and lunchbox-sized."),
        DemoItem("banana", "Bananas", "Bunch of 5", 135, "Just turning yellow."),
        DemoItem("blueberries", "Blueberries", "200 g", 295, "Plump berries for porridge and pancakes."),
        DemoItem("lemon", "Unwaxed lemons", "Pack of 3", 150, "Sicilian lemons with a fragrant zest."),
        DemoItem("grapes", "Red grapes", "500 g", 275, "Seedless and crisp."),
        DemoItem("orange", "Clementines", "600 g", 220, "Easy to peel and full of juice."),
        DemoItem("pepper", "Green peppers", "Pack of 2", 140, "Good for stuffing and stir-fries."),
        DemoItem("cucumber", "Cucumber", "Each", 90, "Grown in the Lea Valley."),
        DemoItem("onion", "Onions", "1 kg", 110, "The start of most good dinners."),
        DemoItem("potato", "Maris Piper potatoes", "2 kg", 195, "Fluffy inside, crisp when roasted."),
        DemoItem("garlic", "Garlic", "2 bulbs", 85, "Fat cloves that are easy to peel."),
    ],
    "Bakery": [
        DemoItem("croissant", "Butter croissants", "Pack of 2", 340, "Flaky, golden and baked at dawn."),
        DemoItem("bread", "Sourdough loaf", "800 g", 420, "Slow-fermented and baked this morning.", SLICING_OPTIONS),
        DemoItem("baguette", "Baguette", "300 g", 210, "A crackling crust and an open crumb."),
        DemoItem("bagel", "Bagels", "Pack of 4", 280, "Boiled, then baked, the East End way."),
        DemoItem("pretzel", "Salted pretzel", "Each", 175, "Soft and chewy, with sea salt."),
        DemoItem("pie", "Apple pie", "Serves 6", 695, "Bramley apples in all-butter pastry."),
    ],
    "Dairy": [
        DemoItem("cheese", "Mature cheddar", "250 g", 450, "Aged for 14 months in Somerset."),
        DemoItem("milk", "Whole milk", "1 litre", 145, "From grass-fed Sussex herds."),
        DemoItem("egg", "Free-range eggs", "Box of 6", 260, "Large eggs with golden yolks."),
        DemoItem("butter", "Salted butter", "250 g", 310, "Churned in small batches."),
    ],
    "Pantry": [
        DemoItem("honey", "London honey", "340 g", 750, "Raw honey from rooftop hives."),
        DemoItem("rice", "Basmati rice", "1 kg", 320, "Long grains, aged for a year."),
        DemoItem("pasta", "Spaghetti", "500 g", 195, "Bronze-cut, so that sauce clings."),
        DemoItem("olives", "Nocellara olives", "180 g", 365, "Mild, buttery and bright green."),
        DemoItem("tinned_tomatoes", "Chopped tomatoes", "400 g", 115, "Italian plum tomatoes in their juice."),
        DemoItem("salt", "Sea salt flakes", "250 g", 245, "Harvested on the Essex coast."),
    ],
    "Treats": [
        DemoItem("chocolate", "Dark chocolate", "90 g", 295, "70% cocoa, with notes of cherry."),
        DemoItem("cookie", "Chocolate chip cookies", "Pack of 4", 350, "Crisp edges and a soft centre."),
        DemoItem("doughnut", "Iced doughnut", "Each", 180, "Chocolate icing and plenty of sprinkles."),
        DemoItem("ice_cream", "Vanilla ice cream", "500 ml", 525, "Made with clotted cream."),
        DemoItem("popcorn", "Sweet and salty popcorn", "90 g", 165, "Popped in small batches."),
        DemoItem("peanuts", "Roasted peanuts", "200 g", 185, "Roasted in their shells."),
    ],
    "Drinks": [
        DemoItem("juice", "Cloudy apple juice", "1 litre", 285, "Pressed, never from concentrate."),
        DemoItem("coffee", "House blend coffee", "227 g", 675, "Roasted in Bermondsey and ground for filter."),
        DemoItem("tea", "Green tea", "20 bags", 315, "Delicate whole-leaf sencha."),
        DemoItem("coconut", "Coconut water", "500 ml", 225, "Nothing added."),
    ],
}
